// Every screen in this folder, and all that only they import, is one script of the web app: see ../on-demand.web.js.
export default require.context('.', false, /Screen\.js$/);
