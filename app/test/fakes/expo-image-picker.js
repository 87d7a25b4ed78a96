export const UIImagePickerPreferredAssetRepresentationMode = { Compatible: "compatible" };

export const launchImageLibraryAsync = jest.fn();
