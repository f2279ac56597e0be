/** RefreshControl does nothing in a browser, which gets a button instead. */
export const canPullToRefresh = false;
