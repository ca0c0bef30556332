import { useRuntime } from '@Contexts/RuntimeContext';
import type { CitySearchResult } from '@Services/CityRepository';
import { useEffect, useState } from 'react';

export type SearchStatus = 'loading' | 'ready' | 'failed';

interface SearchResponse {
  status: SearchStatus;
  results: CitySearchResult[];
  /** The query that produced `results`. It differs from the input while a search is pending. */
  resultQuery: string;
}

interface CitySearch extends SearchResponse {
  retrySearch(): void;
}

const INITIAL_RESPONSE: SearchResponse = { status: 'loading', results: [], resultQuery: '' };

/** Keeps the previous results until those of `query` arrive, and ignores stale responses. */
export function useCitySearch(query: string): CitySearch {
  const { cityRepository } = useRuntime();
  const [response, setResponse] = useState(INITIAL_RESPONSE);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    cityRepository.searchCities(query).then(
      (results) => isCurrent && setResponse({ status: 'ready', results, resultQuery: query }),
      () => isCurrent && setResponse({ status: 'failed', results: [], resultQuery: query }),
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
