// The real module dials the development server.
exports.registerDatabaseForDevToolsAsync = async () => {};
exports.unregisterDatabaseForDevToolsAsync = async () => {};
