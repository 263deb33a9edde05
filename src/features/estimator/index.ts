export const estimatorScreens = {};
