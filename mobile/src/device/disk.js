export { default as disk, default as ownDisk } from '@react-native-async-storage/async-storage';

// A phone runs one copy of the app, and always keeps its sign-in. A browser's tabs are in disk.web.js.

export const keeping = { isOptional: false, lasts: true, choose() {} };
export const onOtherTabsWrite = () => () => {};
export const oneTabAtATime = (work) => work();
