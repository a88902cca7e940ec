import { useQuery } from '@tanstack/react-query';
import { KEYS } from '../../constants/queries.constants';
import { BillingError, PRODUCT_IDS } from '../../domain/access/entitlement';
import { orAfter } from '../../helpers/async.helper';
import { STORE_PATIENCE_MS } from '../../stores/entitlement.store';
import { useCore } from '../useCore';

/** The subscriptions at the store's prices, yearly first. They are asked for anew with each paywall. */
export function useProductsQuery() {
  const { billing } = useCore().services;

  async function getProducts() {
    const products = await orAfter(billing.getProducts(), STORE_PATIENCE_MS, []);
    if (products.length === 0) throw new BillingError('unreachable');
    return Object.values(PRODUCT_IDS).flatMap((id) =>
      products.filter(({ productId }) => productId === id),
    );
  }

  return useQuery({
    queryKey: KEYS.products,
    queryFn: getProducts,
    staleTime: 'static',
    gcTime: 0,
  });
}
