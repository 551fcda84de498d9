//! An in-memory inverted index. Its few thousand terms are scanned for each query word.

use std::collections::{BTreeMap, HashMap};

use super::catalog::Picture;
use super::text::{split_words, stem_word};

const SYNONYM_GROUPS: &str = include_str!("synonyms.txt");
const MIN_PREFIX_LENGTH: usize = 2;
const MIN_TYPO_LENGTH: usize = 4;

// How strongly a term matches a query word.
const EXACT_WEIGHT: f32 = 1.0;
const STEM_WEIGHT: f32 = 0.9;
const SYNONYM_WEIGHT: f32 = 0.7;
const PREFIX_WEIGHT: f32 = 0.24;
const TYPO_WEIGHT: f32 = 0.5;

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
        let mut totals: HashMap<usize, (usize, f32)> = HashMap::new();
        for word in split_words(query) {
            let scores = self.score_word(&word);
            let inverse_frequency = (self.picture_count as f32 / scores.len() as f32).ln_1p();
            for (picture_index, score) in scores {
                let (word_count, total_score) = totals.entry(picture_index).or_default();
                *word_count += 1;
                *total_score += score * inverse_frequency;
            }
        }
        let mut ranking: Vec<_> = totals.into_iter().collect();
        ranking.sort_by(|(left_index, left), (right_index, right)| {
            (right.0.cmp(&left.0))
                .then(right.1.total_cmp(&left.1))
                .then(left_index.cmp(right_index))
        });
        ranking.into_iter().map(|(index, _)| index).collect()
    }

    fn score_word(&self, word: &str) -> Scores {
        let mut scores = Scores::new();
        for (term, weight) in self.match_terms(word) {
            for (&picture_index, score) in &term.scores {
                raise_score(&mut scores, picture_index, score * weight);
            }
        }
        scores
    }

    fn match_terms(&self, word: &str) -> Vec<(&Term, f32)> {
        let stem = stem_word(word);
        let synonyms: Vec<&String> = self
            .synonym_stems
            .iter()
            .filter(|group| group.contains(&stem))
            .flatten()
            .collect();
        let length = word.chars().count();
        let matches = self.filter_terms(|term| {
            if term.word == word {
                Some(EXACT_WEIGHT)
            } else if term.stem == stem {
                Some(STEM_WEIGHT)
            } else if synonyms.contains(&&term.stem) {
                Some(SYNONYM_WEIGHT)
            } else {
                (length >= MIN_PREFIX_LENGTH && term.word.starts_with(word))
                    .then_some(PREFIX_WEIGHT)
            }
        });
        // A word that matches as typed is not a typo: "coat" must not find "goat".
        if !matches.is_empty() || length < MIN_TYPO_LENGTH {
            return matches;
        }
        self.filter_terms(|term| is_one_edit_apart(&term.word, word).then_some(TYPO_WEIGHT))
    }

    fn filter_terms(&self, get_weight: impl Fn(&Term) -> Option<f32>) -> Vec<(&Term, f32)> {
        self.terms
            .iter()
            .filter_map(|term| Some((term, get_weight(term)?)))
            .collect()
    }
}

fn weigh_words(picture: &Picture) -> Vec<(String, f32)> {
    let name_words = split_words(&picture.name);
    let name_weight = NAME_WEIGHT + WHOLE_NAME_WEIGHT / name_words.len() as f32;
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

fn raise_score(scores: &mut Scores, picture_index: usize, score: f32) {
    let best_score = scores.entry(picture_index).or_default();
    *best_score = best_score.max(score);
}

fn is_one_edit_apart(left: &str, right: &str) -> bool {
    left.len().abs_diff(right.len()) <= 1 && strsim::osa_distance(left, right) == 1
}
