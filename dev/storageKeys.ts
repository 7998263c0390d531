/** Browser tests set these keys before the first page load. */
export const LAUNCH_USER_KEY = 'dev:launchUserId';
export const PANEL_HIDDEN_KEY = 'dev:panelHidden';
