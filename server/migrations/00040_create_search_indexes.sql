-- +goose Up
-- The server splits and normalises the words, so search does not depend on the database's locale.
ALTER TABLE properties ADD COLUMN search_vector tsvector NOT NULL DEFAULT '';

-- Every word that a published property has had, under each of its typo keys.
CREATE TABLE search_words (
    typo_key text COLLATE "C" NOT NULL,
    word     text COLLATE "C" NOT NULL,
    PRIMARY KEY (typo_key, word)
);

CREATE INDEX search_words_prefix_index ON search_words (word) WHERE typo_key = word;

CREATE INDEX properties_text_index ON properties USING gin (search_vector) WHERE status = 'published';
CREATE INDEX properties_newest_index ON properties (published_at, id) WHERE status = 'published';
CREATE INDEX properties_price_index ON properties (from_price, id) WHERE status = 'published';
-- With lat and lng in the key, the map skips the properties outside its viewport without reading their rows.
CREATE INDEX properties_rating_index ON properties (rating_avg, rating_count, id, lat, lng) WHERE status = 'published';
CREATE INDEX properties_region_newest_index ON properties (governorate, type, published_at, id) WHERE status = 'published';
CREATE INDEX properties_region_rating_index ON properties (governorate, type, rating_avg, rating_count, id)
    WHERE status = 'published';
CREATE INDEX properties_wilayat_index ON properties (wilayat, published_at, id) WHERE status = 'published';

-- +goose Down
DROP INDEX properties_newest_index, properties_price_index, properties_rating_index,
    properties_region_newest_index, properties_region_rating_index, properties_wilayat_index;
DROP TABLE search_words;
ALTER TABLE properties DROP COLUMN search_vector;
