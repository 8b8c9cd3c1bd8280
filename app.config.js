const NETWORK_PERMISSIONS = ['android.permission.INTERNET', 'android.permission.ACCESS_NETWORK_STATE'];

/** Extends app.json. Only a development build keeps the network permissions, which it needs to reach Metro. */
module.exports = ({ config }) => {
  if (process.env.APP_VARIANT === 'development') return config;
  const blockedPermissions = [...config.android.blockedPermissions, ...NETWORK_PERMISSIONS];
  return { ...config, android: { ...config.android, blockedPermissions } };
};
