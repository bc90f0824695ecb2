import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type NativeProduct = {
  sku: string;
  /** In the store's own currency and format. */
  price: string;
  /** A subscription's ISO 8601 billing period, such as `P1Y`. */
  period?: string;
};

export type NativePurchase = {
  sku: string;
  /** StoreKit's signed transaction, or Google Play's purchase token. */
  token: string;
};

/** Rejections have the code `cancelled` or `unavailable`. */
export interface Spec extends TurboModule {
  findProduct(sku: string, isSubscription: boolean): Promise<NativeProduct | null>;
  /** Resolves with `null` if the store has issued no token yet. */
  purchaseProduct(sku: string, isSubscription: boolean): Promise<NativePurchase | null>;
  listPurchases(): Promise<NativePurchase[]>;
  /** Reloads the purchases from the store. On iOS this asks the user to sign in. */
  syncPurchases(): Promise<void>;
  openSubscriptionSettings(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
