// react-native-web's announceForAccessibility does nothing, so a live region stands in.
const region = document.body.appendChild(document.createElement("div"));
region.id = "announcements";
region.setAttribute("aria-live", "polite");
region.style.cssText = "position:fixed;top:0;width:1px;height:1px;overflow:hidden;opacity:0";

export const announce = (message) => region.replaceChildren(message);
