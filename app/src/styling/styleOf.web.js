/** A browser has the stylesheet itself. This is how react-native-web is told to use its classes. */
const styleOf = (className) => ({ $$css: true, [className]: className });

export default styleOf;
