//! The bundled and system fonts, and the choice of a font for each word.

use std::sync::Arc;

use cosmic_text::fontdb::{Database, FaceInfo, ID, Source};
use cosmic_text::{Attrs, AttrsOwned, Family, FontSystem, Style, Weight};
use unicode_segmentation::UnicodeSegmentation;

/// The discriminant is an index into `BUNDLED_FONTS`.
#[derive(Clone, Copy)]
pub enum Typeface {
    Body,
    Label,
    Display,
    Wordmark,
}

const BUNDLED_FONTS: [&[u8]; 6] = [
    include_bytes!("../../../assets/fonts/Barlow_500Medium.ttf"),
    include_bytes!("../../../assets/fonts/Barlow_600SemiBold.ttf"),
    include_bytes!("../../../assets/fonts/BarlowSemiCondensed_700Bold.ttf"),
    include_bytes!("../../../assets/fonts/BarlowSemiCondensed_700Bold_Italic.ttf"),
    include_bytes!("../../../assets/fonts/NotoSans_600SemiBold.ttf"),
    include_bytes!("../../../assets/fonts/NotoEmoji_600SemiBold.ttf"),
];
const FIRST_FALLBACK_INDEX: usize = Typeface::Wordmark as usize + 1;

/// A font database and the faces used from it: one per `Typeface`, then the fallbacks in order.
#[derive(Clone)]
pub struct FontCatalog {
    database: Database,
    faces: Vec<Face>,
}

#[derive(Clone)]
struct Face {
    id: ID,
    /// The attributes with which cosmic-text selects this face.
    attrs: AttrsOwned,
}

impl From<&FaceInfo> for Face {
    fn from(info: &FaceInfo) -> Self {
        let attrs = Attrs::new()
            .family(Family::Name(get_family_name(info)))
            .weight(info.weight)
            .stretch(info.stretch)
            .style(info.style);
        Self {
            id: info.id,
            attrs: AttrsOwned::new(&attrs),
        }
    }
}

impl FontCatalog {
    pub fn load_bundled() -> Self {
        let mut database = Database::new();
        for font in BUNDLED_FONTS {
            database.load_font_source(Source::Binary(Arc::new(font)));
        }
        let faces = database.faces().map(Face::from).collect();
        Self { database, faces }
    }

    /// Appends one upright face of each installed family, sans-serif families first.
    /// Installed emoji fonts are left out, because the canvas cannot paint their colour bitmaps.
    pub fn with_system_fonts(mut self) -> Self {
        self.database.load_system_fonts();
        let mut candidates: Vec<_> = self.database.faces().skip(self.faces.len()).collect();
        candidates
            .retain(|info| info.style == Style::Normal && !get_family_name(info).contains("Emoji"));
        candidates.sort_by_key(|info| {
            let family_name = get_family_name(info);
            (
                !family_name.contains("Sans"),
                family_name,
                info.weight.0.abs_diff(Weight::MEDIUM.0),
            )
        });
        candidates.dedup_by_key(|info| get_family_name(info));
        self.faces.extend(candidates.into_iter().map(Face::from));
        self
    }
}

fn get_family_name(info: &FaceInfo) -> &str {
    info.families.first().map_or("", |(name, _)| name)
}

/// The loaded fonts of one renderer.
pub struct Fonts {
    pub(super) system: FontSystem,
    faces: Vec<Face>,
}

/// A piece of text and the face that has glyphs for all of it.
#[derive(Debug, PartialEq)]
pub(super) struct Run<'a> {
    pub text: &'a str,
    pub face_index: usize,
}

impl Fonts {
    pub fn new(catalog: FontCatalog) -> Self {
        let system = FontSystem::new_with_locale_and_db("en-US".to_owned(), catalog.database);
        Self {
            system,
            faces: catalog.faces,
        }
    }

    pub(super) fn get_attrs(&self, face_index: usize) -> Attrs<'_> {
        self.faces[face_index].attrs.as_attrs()
    }

    /// Assigns a face to each word of `text`, or to each grapheme where no face covers the word.
    /// A grapheme that no face covers becomes U+FFFD.
    ///
    /// cosmic-text's own fallback shapes a word again with every installed face until one fits,
    /// and prefers system fonts to bundled ones. A character map lookup is cheap and deterministic.
    pub(super) fn split_into_runs<'a>(
        &mut self,
        text: &'a str,
        typeface: Typeface,
    ) -> Vec<Run<'a>> {
        let face_index = typeface as usize;
        if self.has_glyphs(face_index, text) {
            return vec![Run { text, face_index }];
        }
        let mut runs = Vec::new();
        for word in text.split_word_bounds() {
            match self.find_run(word, typeface) {
                Some(run) => runs.push(run),
                None => runs.extend(word.graphemes(true).map(|grapheme| {
                    self.find_run(grapheme, typeface).unwrap_or(Run {
                        text: "\u{fffd}",
                        face_index: FIRST_FALLBACK_INDEX,
                    })
                })),
            }
        }
        runs
    }

    fn find_run<'a>(&mut self, text: &'a str, typeface: Typeface) -> Option<Run<'a>> {
        let mut face_indexes = [typeface as usize]
            .into_iter()
            .chain(FIRST_FALLBACK_INDEX..self.faces.len());
        let face_index = face_indexes.find(|index| self.has_glyphs(*index, text))?;
        Some(Run { text, face_index })
    }

    fn has_glyphs(&mut self, face_index: usize, text: &str) -> bool {
        let face = &self.faces[face_index];
        self.system
            .get_font(face.id, face.attrs.weight)
            .is_some_and(|font| {
                let character_map = font.as_swash().charmap();
                text.chars()
                    .all(|character| is_invisible(character) || character_map.map(character) != 0)
            })
    }
}

/// Joiners, direction marks, variation selectors and tags, which need no glyph.
fn is_invisible(character: char) -> bool {
    matches!(
        character,
        '\u{200b}'..='\u{200f}' | '\u{fe00}'..='\u{fe0f}' | '\u{e0000}'..='\u{e0fff}'
    )
}

#[cfg(test)]
mod tests {
    use super::*;

    fn split_into_runs(text: &str) -> Vec<Run<'_>> {
        Fonts::new(FontCatalog::load_bundled()).split_into_runs(text, Typeface::Label)
    }

    fn get_drawn_text(text: &str) -> String {
        split_into_runs(text).iter().map(|run| run.text).collect()
    }

    #[test]
    fn bundled_fonts_cover_accented_latin_greek_cyrillic_and_emoji() {
        let text = "Zoë Łukasz Nguyễn Şükrü Kaʻiulani Δημήτρης Наталья Їжак 🔥 🏃🏽‍♀️ ❤️ 1️⃣ 🇰🇪";

        assert_eq!(get_drawn_text(text), text);
    }

    #[test]
    fn word_that_the_typeface_covers_in_part_uses_one_fallback_face() {
        let expected = Run {
            text: "Δημήτρης",
            face_index: FIRST_FALLBACK_INDEX,
        };

        assert_eq!(split_into_runs("Δημήτρης"), [expected]);
    }

    #[test]
    fn character_that_no_font_covers_becomes_the_replacement_character() {
        assert_eq!(get_drawn_text("Noaש"), "Noa\u{fffd}");
    }
}
