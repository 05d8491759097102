export type AlertService = object;
