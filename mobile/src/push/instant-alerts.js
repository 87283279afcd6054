/** Only Android lets an app keep its socket open in the background. */
export const instantAlerts = undefined;
