const APP_GROUPS_ENTITLEMENT = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'NoonwardWidget',
  displayName: config.name,
  deploymentTarget: '17.0',
  entitlements: { [APP_GROUPS_ENTITLEMENT]: config.ios.entitlements[APP_GROUPS_ENTITLEMENT] },
});
