//! An in-memory inverted index. Its few thousand terms are scanned for each query word.

use std::collections::{BTreeMap, HashMap};

use super::catalog::Picture;
use super::text::{split_words, stem_word};

const SYNONYM_GROUPS: &str = include_str!("synonyms.txt");
const MIN_PREFIX_LENGTH: usize = 2;
const MIN_TYPO_LENGTH: usize = 4;

// How strongly a term matches a query word. A prefix of a name ranks below any whole word.
const EXACT_WEIGHT: f32 = 1.0;
const STEM_WEIGHT: f32 = 0.9;
const SYNONYM_WEIGHT: f32 = 0.7;
const PREFIX_WEIGHT: f32 = 0.2;
const TYPO_WEIGHT: f32 = 0.5;
const FIRST_LETTER_TYPO_WEIGHT: f32 = 0.3;

// How strongly a term describes a picture. The words of a name share `WHOLE_NAME_WEIGHT`, which
// ranks "Apple" above "Apple juice".
const NAME_WEIGHT: f32 = 2.0;
const WHOLE_NAME_WEIGHT: f32 = 2.0;
const KEYWORD_WEIGHT: f32 = 1.2;
const TAG_WEIGHT: f32 = 1.0;

/// Scores by index into the catalog's pictures.
type Scores = HashMap<usize, f32>;

struct Term {
    word: String,
    stem: String,
    scores: Scores,
}

type Matches<'a> = Vec<(&'a Term, f32)>;

#[derive(Default)]
struct Relevance {
    matched_word_count: usize,
    score: f32,
}

pub struct SearchIndex {
    terms: Vec<Term>,
    synonym_stems: Vec<Vec<String>>,
    picture_count: usize,
}

impl SearchIndex {
    pub fn build(pictures: &[Picture]) -> Self {
        let mut scores_by_word: BTreeMap<String, Scores> = BTreeMap::new();
        for (picture_index, picture) in pictures.iter().enumerate() {
            for (word, weight) in weigh_words(picture) {
                raise_score(
                    scores_by_word.entry(word).or_default(),
                    picture_index,
                    weight,
                );
            }
        }
        Self {
            terms: scores_by_word
                .into_iter()
                .map(|(word, scores)| Term {
                    stem: stem_word(&word),
                    word,
                    scores,
                })
                .collect(),
            synonym_stems: SYNONYM_GROUPS
                .lines()
                .filter(|line| !line.starts_with('#'))
                .map(|line| line.split_whitespace().map(stem_word).collect())
                .collect(),
            picture_count: pictures.len(),
        }
    }

    /// Returns picture indexes: those that match the most words first, then by score, then in
    /// catalog order.
    pub fn search(&self, query: &str) -> Vec<usize> {
        let words = split_words(query);
        let mut relevances = BTreeMap::new();
        for word in &words {
            self.add_matches(&mut relevances, self.match_word(word, words.len() == 1), 1);
        }
        // "rain coat" also finds "raincoat".
        for pair in words.windows(2) {
            self.add_matches(
                &mut relevances,
                self.match_whole_word(&pair.concat()),
                pair.len(),
            );
        }

        let mut ranking: Vec<_> = relevances.into_iter().collect();
        ranking.sort_by(|(_, left), (_, right)| {
            let by_word_count = right.matched_word_count.cmp(&left.matched_word_count);
            by_word_count.then(right.score.total_cmp(&left.score))
        });
        ranking.into_iter().map(|(index, _)| index).collect()
    }

    /// Adds each picture's best match. A rare word counts for more than a common one.
    fn add_matches(
        &self,
        relevances: &mut BTreeMap<usize, Relevance>,
        matches: Matches,
        word_count: usize,
    ) {
        let mut scores = Scores::new();
        for (term, weight) in matches {
            for (&picture_index, score) in &term.scores {
                raise_score(&mut scores, picture_index, score * weight);
            }
        }
        let inverse_frequency = (self.picture_count as f32 / scores.len() as f32).ln_1p();
        for (picture_index, score) in scores {
            let relevance = relevances.entry(picture_index).or_default();
            relevance.matched_word_count += word_count;
            relevance.score += score * inverse_frequency;
        }
    }

    fn match_word(&self, word: &str, is_only_word: bool) -> Matches<'_> {
        let length = word.chars().count();
        let mut matches = self.match_whole_word(word);
        // "car" also lists "carrot", but "red car" must not prefer "red card".
        if length >= MIN_PREFIX_LENGTH && (is_only_word || matches.is_empty()) {
            matches.extend(
                self.filter_terms(|term| term.word.starts_with(word).then_some(PREFIX_WEIGHT)),
            );
        }
        // A word that matches as typed is not a typo: "coat" must not find "goat".
        if length >= MIN_TYPO_LENGTH && matches.is_empty() {
            matches = self.filter_terms(|term| weigh_typo(&term.word, word));
        }
        matches
    }

    fn match_whole_word(&self, word: &str) -> Matches<'_> {
        let stem = stem_word(word);
        let synonyms = self
            .synonym_stems
            .iter()
            .find(|group| group.contains(&stem));
        self.filter_terms(|term| {
            if term.word == word {
                Some(EXACT_WEIGHT)
            } else if term.stem == stem {
                Some(STEM_WEIGHT)
            } else {
                synonyms?.contains(&term.stem).then_some(SYNONYM_WEIGHT)
            }
        })
    }

    fn filter_terms(&self, get_weight: impl Fn(&Term) -> Option<f32>) -> Matches<'_> {
        self.terms
            .iter()
            .filter_map(|term| Some((term, get_weight(term)?)))
            .collect()
    }
}

fn weigh_words(picture: &Picture) -> Vec<(String, f32)> {
    let mut name_words = split_words(&picture.name);
    let name_weight = NAME_WEIGHT + WHOLE_NAME_WEIGHT / name_words.len() as f32;
    // "icecream" also finds "Ice cream".
    if name_words.len() == 2 {
        name_words.push(name_words.concat());
    }
    let mut words: Vec<_> = name_words
        .into_iter()
        .map(|word| (word, name_weight))
        .collect();
    for (phrases, weight) in [
        (&picture.keywords, KEYWORD_WEIGHT),
        (&picture.tags, TAG_WEIGHT),
    ] {
        words.extend(
            phrases
                .iter()
                .flat_map(|phrase| split_words(phrase))
                .map(|word| (word, weight)),
        );
    }
    words
}

/// Matches `word`, or its singular, with one letter added, removed, changed or transposed.
fn weigh_typo(term: &str, word: &str) -> Option<f32> {
    let is_one_edit_apart = |word: &str| {
        word.len() >= MIN_TYPO_LENGTH
            && term.len().abs_diff(word.len()) <= 1
            && strsim::osa_distance(term, word) == 1
    };
    if !is_one_edit_apart(word) && !word.strip_suffix('s').is_some_and(is_one_edit_apart) {
        None
    } else if term.chars().next() == word.chars().next() {
        Some(TYPO_WEIGHT)
    } else {
        Some(FIRST_LETTER_TYPO_WEIGHT)
    }
}

fn raise_score(scores: &mut Scores, picture_index: usize, score: f32) {
    let best_score = scores.entry(picture_index).or_default();
    *best_score = best_score.max(score);
}

#[cfg(test)]
mod tests;
