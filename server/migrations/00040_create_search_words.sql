-- +goose Up
-- Every word that a published property has had, under each of its typo keys.
CREATE TABLE search_words (
    typo_key text COLLATE "C" NOT NULL,
    word     text COLLATE "C" NOT NULL,
    PRIMARY KEY (typo_key, word)
);

CREATE INDEX search_words_prefix_index ON search_words (word) WHERE typo_key = word;

-- +goose Down
DROP TABLE search_words;
