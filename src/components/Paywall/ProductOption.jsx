import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { PRODUCT_LABELS } from '../../constants/labels.constants';
import { RENEWAL_UNITS } from '../../domain/access/playPurchases';
import { styles } from '../../styles/paywall.styles';
import { Note } from '../Note';
import { Tappable } from '../Tappable';

export const priceOf = (product) => `${product.price} a ${RENEWAL_UNITS[product.productId]}`;

export function ProductOption({ product, savingPercent, isChosen, onChoose }) {
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      style={[styles.product, isChosen && styles.chosen]}
      onPress={onChoose}
    >
      <View style={styles.productName}>
        <Text variant="titleMedium">{PRODUCT_LABELS[product.productId]}</Text>
        {savingPercent > 0 && (
          <Text variant="labelMedium" style={styles.saving}>
            Save {savingPercent}%
          </Text>
        )}
      </View>
      <Note>{priceOf(product)}</Note>
    </Tappable>
  );
}
