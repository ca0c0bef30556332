export const APP_NAME = 'Noonward';
export const URL_SCHEME = 'noonward';

/** The iOS bundle identifier and the Android application id. */
export const BUNDLE_ID = 'app.noonward';

/** targets/widget/WidgetPayload.swift reads the payload from this App Group under this key. */
export const APP_GROUP_ID = `group.${BUNDLE_ID}`;
export const WIDGET_PAYLOAD_KEY = 'widgetPayload';
