export const inquiryScreens = {};
