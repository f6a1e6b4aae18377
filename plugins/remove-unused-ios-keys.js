const { withEntitlementsPlist, withInfoPlist } = require("expo/config-plugins");

function deleteKeys(keys) {
  return (modConfig) => {
    for (const key of keys) delete modConfig.modResults[key];
    return modConfig;
  };
}

/** Deletes entitlements and Info.plist keys that libraries add and the app does not use. */
module.exports = function removeUnusedIosKeys(config, { entitlementKeys, infoPlistKeys }) {
  return withInfoPlist(
    withEntitlementsPlist(config, deleteKeys(entitlementKeys)),
    deleteKeys(infoPlistKeys),
  );
};
