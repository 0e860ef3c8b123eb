export const APPLICATION_ID = 'app.wend.walks';
export const APP_GROUP_ID = `group.${APPLICATION_ID}`;
export const URL_SCHEME = 'wend';
/** The widget's shortcut. */
export const GENERATE_URL = `${URL_SCHEME}://generate`;
/** The widget's `kind` on iOS, and its provider class on Android. */
export const WIDGET_NAME = 'LastWalkWidget';
