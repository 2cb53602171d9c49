const SETTING_NAME = 'isAppLockEnabled';

export function selectIsAppLockEnabled(state) {
  return state.localValues[SETTING_NAME] ?? false;
}

export function setAppLockEnabled(account, isEnabled) {
  return account.setLocalValue(SETTING_NAME, isEnabled);
}
