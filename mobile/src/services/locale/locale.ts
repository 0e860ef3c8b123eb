export interface Locale {
  /** 0 is Sunday and 6 is Saturday. */
  getFirstWeekday(): number;
}
