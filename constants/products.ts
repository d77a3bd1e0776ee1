/** The subscriptions as named in App Store Connect and `Dogged.storekit`, in the Paywall's order. */
export const PRODUCT_IDS = ['dogged.yearly', 'dogged.monthly'];
