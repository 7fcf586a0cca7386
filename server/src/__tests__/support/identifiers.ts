export const APP_ID = "app.leeward.mobile";
export const PRODUCT_ID = "premium_lifetime";
