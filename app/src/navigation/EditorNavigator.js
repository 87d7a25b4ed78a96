// Shell, owner: editor. Props: none. The Editor tab's own stack, loaded lazily.
const EditorNavigator = () => null;

export default EditorNavigator;
