import Constants from 'expo-constants';
import { Linking } from 'react-native';

const SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

export const createLinks = () => ({
  openAppSettings: () => Linking.openSettings(),

  openSubscription(productId) {
    const query = `?sku=${productId}&package=${Constants.expoConfig.android?.package}`;
    return Linking.openURL(SUBSCRIPTIONS_URL + (productId ? query : ''));
  },
});
