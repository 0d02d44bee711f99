//! Reduces names and queries to keys, so that different spellings compare equal.

use deunicode::deunicode;

/// Returns the words of `text` in lower-case ASCII letters. Digits and punctuation separate words.
pub fn fold_words(text: &str) -> Vec<String> {
    deunicode(text)
        .split(|character: char| !character.is_ascii_alphabetic())
        .filter(|word| !word.is_empty())
        .map(str::to_ascii_lowercase)
        .collect()
}

/// Expands abbreviations and joins `words` without spaces, so "De Kalb" equals "DeKalb".
pub fn build_name_key(words: &[String]) -> String {
    words.iter().map(|word| expand_word(word)).collect()
}

fn expand_word(word: &str) -> &str {
    match word {
        "st" | "sankt" => "saint",
        "ste" => "sainte",
        "ft" => "fort",
        "mt" => "mount",
        _ => word,
    }
}
