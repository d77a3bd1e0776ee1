export interface SelectionCounts {
  appCount: number;
  categoryCount: number;
  siteCount: number;
}

/** What the system's picker returns. Only iOS can tell which apps the token names. */
export interface Selection extends SelectionCounts {
  selectionToken: string;
}

export interface AppSet extends Selection {
  id: string;
  name: string;
  /** Losing Screen Time access voids every token, so the apps have to be chosen again. */
  needsPick: boolean;
}

/** Something that keeps an app set from being deleted. */
export interface AppSetUse {
  kind: 'reminder' | 'template' | 'focus';
  id: string;
  name: string;
}
