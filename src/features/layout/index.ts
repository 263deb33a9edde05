export const layoutScreens = {};
