-- A `terms` column holds normalized words, each after a space. A `compact_name` is a normalized
-- name without separators. `rank` is the index of a city in descending order of population.

CREATE TABLE countries (
  code TEXT PRIMARY KEY,
  name_en TEXT NOT NULL,
  name_ru TEXT NOT NULL,
  name_es TEXT NOT NULL,
  name_fr TEXT NOT NULL,
  terms TEXT NOT NULL
) WITHOUT ROWID;

CREATE TABLE country_names (
  compact_name TEXT,
  country_code TEXT,
  PRIMARY KEY (compact_name, country_code) ON CONFLICT IGNORE
) WITHOUT ROWID;

-- A region that spans several zones has one row for each zone.
CREATE TABLE regions (
  id INTEGER PRIMARY KEY,
  country_code TEXT NOT NULL,
  name TEXT NOT NULL,
  time_zone TEXT NOT NULL,
  terms TEXT NOT NULL
);
CREATE INDEX regions_by_country ON regions (country_code);
CREATE INDEX regions_by_zone ON regions (time_zone);

-- A localized name is NULL where it is unknown or equal to name_en.
CREATE TABLE cities (
  rank INTEGER PRIMARY KEY,
  id INTEGER NOT NULL UNIQUE,
  region_id INTEGER NOT NULL,
  terms TEXT NOT NULL,
  latitude INTEGER NOT NULL,
  longitude INTEGER NOT NULL,
  population INTEGER NOT NULL,
  name_en TEXT NOT NULL,
  name_ru TEXT,
  name_es TEXT,
  name_fr TEXT
);
CREATE INDEX cities_by_region ON cities (region_id);

CREATE TABLE city_terms (
  term TEXT,
  rank INTEGER,
  PRIMARY KEY (term, rank)
) WITHOUT ROWID;

CREATE TABLE compact_city_names (
  compact_name TEXT,
  rank INTEGER,
  PRIMARY KEY (compact_name, rank) ON CONFLICT IGNORE
) WITHOUT ROWID;

CREATE TABLE zone_cities (
  time_zone TEXT PRIMARY KEY,
  city_rank INTEGER NOT NULL
) WITHOUT ROWID;
