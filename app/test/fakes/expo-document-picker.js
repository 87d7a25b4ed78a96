export const getDocumentAsync = jest.fn();
