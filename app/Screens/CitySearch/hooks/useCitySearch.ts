import { useRuntime } from '@Contexts/RuntimeContext';
import type { CitySearchResult } from '@Services/CityRepository';
import { useEffect, useState } from 'react';

export type SearchStatus = 'loading' | 'ready' | 'failed';

interface SearchResponse {
  status: SearchStatus;
  results: CitySearchResult[];
  /** The query that `results` answer. It lags behind the input while a search runs. */
  answeredQuery: string;
}

interface CitySearch extends SearchResponse {
  retrySearch(): void;
}

const INITIAL_RESPONSE: SearchResponse = { status: 'loading', results: [], answeredQuery: '' };

/** Keeps the previous results until those of `query` arrive, and ignores outdated responses. */
export function useCitySearch(query: string): CitySearch {
  const { cityRepository } = useRuntime();
  const [response, setResponse] = useState(INITIAL_RESPONSE);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    cityRepository.searchCities(query).then(
      (results) => isCurrent && setResponse({ status: 'ready', results, answeredQuery: query }),
      () => isCurrent && setResponse({ status: 'failed', results: [], answeredQuery: query }),
    );
    return () => {
      isCurrent = false;
    };
  }, [cityRepository, query, retryCount]);

  function retrySearch(): void {
    setResponse(INITIAL_RESPONSE);
    setRetryCount((count) => count + 1);
  }

  return { ...response, retrySearch };
}
