import { WebView } from "react-native-webview";
import { SERVER_URL } from "../../constants/api";

const isAllowed = (url, isOurs) =>
  isOurs ? url.startsWith(`${SERVER_URL}/tours/`) : /^(https:|about:(blank|srcdoc)$)/i.test(url);

const ignoreNewWindow = () => {};

/** A web page with no way into the app: it has no stored cookies, files or, unless `isOurs`, bridge. */
const TourPage = ({ url, title, isOurs, onMessage, onLoad, onFail }) => (
  <WebView
    // Embedded video players refuse a request that does not say which site it is for.
    source={{ uri: url, headers: { Referer: `${SERVER_URL}/` } }}
    accessibilityLabel={title}
    incognito
    // An address outside this list would be handed to the system, which could open any app.
    originWhitelist={["*"]}
    onShouldStartLoadWithRequest={(request) => isAllowed(request.url, isOurs)}
    // Otherwise Android gives a link with a target to the system, unchecked.
    onOpenWindow={ignoreNewWindow}
    mediaCapturePermissionGrantType="deny"
    allowsInlineMediaPlayback
    startInLoadingState
    onMessage={isOurs ? ({ nativeEvent }) => onMessage(nativeEvent.data) : undefined}
    onLoad={onLoad}
    onError={onFail}
    onHttpError={onFail}
    onRenderProcessGone={onFail}
    onContentProcessDidTerminate={onFail}
  />
);

export default TourPage;
