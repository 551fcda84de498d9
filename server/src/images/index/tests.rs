use super::*;

/// Names with their keywords, in an order that differs from every expected ranking.
const PICTURES: &[(&str, &str)] = &[
    ("Pie", "apple"),
    ("Maple", ""),
    ("Apple juice", ""),
    ("Apple", ""),
    ("Carrot", ""),
    ("Taxi", "car"),
    ("Red card", ""),
    ("Car", ""),
    ("Goat", ""),
    ("Coat", ""),
    ("Raincoat", ""),
    ("Tooth", ""),
    ("Brush teeth", ""),
    ("Strawberry", ""),
    ("Ice cream", ""),
    ("Café", ""),
    ("Toilet", ""),
];

fn search_names(query: &str) -> Vec<&'static str> {
    let pictures: Vec<_> = PICTURES
        .iter()
        .map(|&(name, keyword)| Picture {
            id: String::new(),
            name: name.into(),
            tags: Vec::new(),
            keywords: vec![keyword.into()],
            attribution: String::new(),
        })
        .collect();
    let indexes = SearchIndex::build(&pictures).search(query);
    indexes.into_iter().map(|index| PICTURES[index].0).collect()
}

#[test]
fn ranks_whole_name_then_part_of_name_then_keyword() {
    assert_eq!(search_names("apple"), ["Apple", "Apple juice", "Pie"]);
}

#[test]
fn ranks_whole_words_above_prefixes() {
    assert_eq!(search_names("car"), ["Car", "Taxi", "Carrot", "Red card"]);
}

#[test]
fn ranks_pictures_that_match_every_word_first() {
    assert_eq!(search_names("brushing my teeth"), ["Brush teeth", "Tooth"]);
}

#[test]
fn does_not_extend_a_known_word_in_a_phrase() {
    assert!(!search_names("red car").contains(&"Carrot"));
}

#[test]
fn ignores_case_and_accents() {
    assert_eq!(search_names("CAFE"), ["Café"]);
}

#[test]
fn matches_plurals() {
    assert_eq!(search_names("strawberries"), ["Strawberry"]);
}

#[test]
fn matches_synonyms() {
    assert_eq!(search_names("potty"), ["Toilet"]);
}

#[test]
fn matches_compounds_written_joined_or_apart() {
    assert_eq!(search_names("icecream"), ["Ice cream"]);
    assert_eq!(search_names("rain coat"), ["Raincoat", "Coat"]);
}

#[test]
fn corrects_one_letter_typos() {
    for query in ["aple", "appple", "appla", "appel", "aples"] {
        assert_eq!(search_names(query)[0], "Apple", "{query}");
    }
}

#[test]
fn does_not_correct_a_known_word() {
    assert_eq!(search_names("coat"), ["Coat"]);
}

#[test]
fn symbols_match_nothing() {
    for query in ["%", "_", "'", ".*", "\0"] {
        assert!(search_names(query).is_empty(), "{query:?}");
    }
}

#[test]
fn no_stem_is_in_two_synonym_groups() {
    let groups = SearchIndex::build(&[]).synonym_stems;

    for stem in groups.iter().flatten() {
        assert_eq!(
            groups.iter().filter(|group| group.contains(stem)).count(),
            1,
            "{stem}"
        );
    }
}
