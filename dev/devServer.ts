/** The port on which `npm run dev` starts the server unless PORT is set. */
export const DEV_SERVER_PORT = 8080;
