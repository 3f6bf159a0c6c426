export * from './close-match-caption';
export * from './filter-chips';
export * from './recent-search-chips';
export * from './result-list';
export * from './search-field';
export * from './sort-button';
export * from './use-search';
