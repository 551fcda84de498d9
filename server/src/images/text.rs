use rust_stemmers::{Algorithm, Stemmer};
use unicode_normalization::UnicodeNormalization;
use unicode_normalization::char::is_combining_mark;

const STOP_WORDS: &[&str] = &[
    "a", "an", "and", "at", "for", "i", "in", "is", "it", "my", "of", "on", "the", "to", "with",
    "your",
];

/// Plurals that the stemmer does not reduce to their singular.
const IRREGULAR_PLURALS: &[(&str, &str)] = &[
    ("buses", "bus"),
    ("calves", "calf"),
    ("children", "child"),
    ("feet", "foot"),
    ("geese", "goose"),
    ("knives", "knife"),
    ("leaves", "leaf"),
    ("loaves", "loaf"),
    ("men", "man"),
    ("mice", "mouse"),
    ("people", "person"),
    ("scarves", "scarf"),
    ("shelves", "shelf"),
    ("teeth", "tooth"),
    ("wolves", "wolf"),
    ("women", "woman"),
];

/// Splits `text` into lowercase words without accents. Stop words are kept only if nothing else is.
pub fn split_words(text: &str) -> Vec<String> {
    let folded: String = text
        .nfkd()
        .filter(|&character| !is_combining_mark(character) && !matches!(character, '\'' | '’'))
        .flat_map(char::to_lowercase)
        .collect();
    let (stop_words, words): (Vec<_>, Vec<_>) = folded
        .split(|character: char| !character.is_alphanumeric())
        .filter(|word| !word.is_empty())
        .map(str::to_owned)
        .partition(|word| STOP_WORDS.contains(&word.as_str()));
    if words.is_empty() { stop_words } else { words }
}

/// Reduces the plural and verb forms of a lowercase word to one stem.
pub fn stem_word(word: &str) -> String {
    let singular = IRREGULAR_PLURALS
        .iter()
        .find_map(|&(plural, singular)| (plural == word).then_some(singular))
        .unwrap_or(word);
    Stemmer::create(Algorithm::English)
        .stem(singular)
        .into_owned()
}
