export const accountPickerSignIn = {};
