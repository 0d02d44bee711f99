//! Shapes, measures and wraps one paragraph. Text is never truncated.

use cosmic_text::{
    AttrsList, FeatureTag, FontFeatures, Hinting, LayoutLine, ShapeLine, Shaping, Wrap,
};

use super::block::{Glyph, Shape};
use super::{Align, Block, Color, Fonts, Typeface};

/// Barlow's capital height in em. Capitals and digits are centred in their line.
const CAP_HEIGHT: f32 = 0.7;
const TABULAR_FIGURES: FeatureTag = FeatureTag::new(b"tnum");

#[derive(Clone, Copy)]
pub struct TextStyle {
    pub typeface: Typeface,
    pub size: f32,
    /// `Text::fit_width` shrinks the text to this size before it wraps it.
    pub min_size: f32,
    /// In em.
    pub line_height: f32,
    pub color: Color,
    pub align: Align,
    pub has_tabular_figures: bool,
}

impl TextStyle {
    pub const fn new(typeface: Typeface, size: f32, color: Color) -> Self {
        Self {
            typeface,
            size,
            min_size: size,
            line_height: 1.2,
            color,
            align: Align::Start,
            has_tabular_figures: false,
        }
    }

    pub const fn with_min_size(self, min_size: f32) -> Self {
        Self { min_size, ..self }
    }

    pub const fn with_line_height(self, line_height: f32) -> Self {
        Self {
            line_height,
            ..self
        }
    }

    pub const fn with_color(self, color: Color) -> Self {
        Self { color, ..self }
    }

    pub const fn with_align(self, align: Align) -> Self {
        Self { align, ..self }
    }

    pub const fn with_tabular_figures(self) -> Self {
        Self {
            has_tabular_figures: true,
            ..self
        }
    }

    /// Returns the distance from the baseline to the bottom of a line.
    pub fn get_descent(self) -> f32 {
        (self.size * (self.line_height - CAP_HEIGHT) / 2.0).round()
    }
}

pub struct Text {
    paragraph: ShapeLine,
    style: TextStyle,
}

impl Text {
    /// Shapes `content` as one paragraph.
    pub fn shape(fonts: &mut Fonts, content: &str, style: TextStyle) -> Self {
        let mut features = FontFeatures::new();
        if style.has_tabular_figures {
            features.enable(TABULAR_FIGURES);
        }
        let primary_index = style.typeface as usize;
        let mut attrs_list =
            AttrsList::new(&fonts.get_attrs(primary_index).font_features(features));
        let mut line = String::new();
        for run in fonts.split_into_runs(&normalize_text(content), style.typeface) {
            let start = line.len();
            line.push_str(run.text);
            if run.face_index != primary_index {
                attrs_list.add_span(start..line.len(), &fonts.get_attrs(run.face_index));
            }
        }
        let paragraph = ShapeLine::new(&mut fonts.system, &line, &attrs_list, Shaping::Advanced, 1);
        Self { paragraph, style }
    }

    /// Returns the width of the text on one line at its full size.
    pub fn measure_width(&self) -> f32 {
        let words = self.paragraph.spans.iter().flat_map(|span| &span.words);
        words.map(|word| word.width(self.style.size)).sum()
    }

    /// Lays the text out on one line at its full size.
    pub fn to_line(&self) -> Block {
        self.build_block(&self.break_lines(self.style.size, None), self.style.size)
    }

    /// Lays the text out within `max_width`: it shrinks to the style's `min_size`, then wraps.
    pub fn fit_width(&self, max_width: f32) -> Block {
        let width = self.measure_width();
        if width <= max_width {
            return self.to_line();
        }
        let single_line_size = (self.style.size * max_width / width).ceil() - 1.0;
        let size = single_line_size.max(self.style.min_size);
        self.build_block(&self.break_lines(size, Some(max_width)), size)
    }

    fn break_lines(&self, size: f32, max_width: Option<f32>) -> Vec<LayoutLine> {
        let align = Some(cosmic_text::Align::Left);
        let mut lines = self.paragraph.layout(
            size,
            max_width,
            Wrap::WordOrGlyph,
            align,
            None,
            Hinting::Disabled,
        );
        lines.retain(|line| line.w > 0.0);
        lines
    }

    fn build_block(&self, lines: &[LayoutLine], font_size: f32) -> Block {
        let line_height = (font_size * self.style.line_height).round();
        let width = lines.iter().map(|line| line.w).fold(0.0, f32::max);
        let mut block = Block::new(width, line_height * lines.len() as f32);
        let mut baseline = line_height
            - TextStyle {
                size: font_size,
                ..self.style
            }
            .get_descent();
        for line in lines {
            let line_start = line
                .glyphs
                .iter()
                .map(|glyph| glyph.x)
                .fold(f32::MAX, f32::min);
            let left = self.style.align.get_offset(width - line.w) - line_start;
            for glyph in &line.glyphs {
                let x = left + glyph.x + glyph.x_offset * font_size;
                let y = baseline + glyph.y - glyph.y_offset * font_size;
                let shape = Shape::Glyph(Glyph {
                    font_id: glyph.font_id,
                    font_weight: glyph.font_weight,
                    font_size,
                    id: glyph.glyph_id,
                });
                block.add_shape(x, y, shape, self.style.color);
            }
            baseline += line_height;
        }
        block
    }
}

/// Replaces each run of whitespace or control characters with one space.
///
/// Also removes bidirectional embeddings, overrides and isolates: they can reverse a name, and
/// cosmic-text panics when they nest deeply.
fn normalize_text(content: &str) -> String {
    let content = content.replace(
        |character| matches!(character, '\u{202a}'..='\u{202e}' | '\u{2066}'..='\u{2069}'),
        "",
    );
    let words: Vec<_> = content
        .split(|character: char| character.is_whitespace() || character.is_control())
        .filter(|word| !word.is_empty())
        .collect();
    words.join(" ")
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::cards::graphics::FontCatalog;

    const STYLE: TextStyle = TextStyle::new(Typeface::Label, 40.0, Color::TEXT)
        .with_min_size(30.0)
        .with_line_height(1.0);

    fn shape_text(content: &str) -> Text {
        Text::shape(&mut Fonts::new(FontCatalog::load_bundled()), content, STYLE)
    }

    #[test]
    fn slightly_long_text_shrinks_onto_one_line() {
        let text = shape_text("Maximiliana Featherstonehaugh");

        let block = text.fit_width(text.measure_width() * 0.86);

        assert_eq!(block.height, 34.0);
    }

    #[test]
    fn wrapped_text_keeps_every_glyph_within_the_width() {
        let text = shape_text(&format!("Jo-{}-Lee-Montgomery", "W".repeat(40)));
        let glyph_count = text.to_line().items.len();

        for max_width in (100..900).map(|width| width as f32) {
            let block = text.fit_width(max_width);

            assert!(block.width <= max_width, "max_width {max_width}");
            assert_eq!(block.items.len(), glyph_count, "max_width {max_width}");
        }
    }

    #[test]
    fn control_characters_and_line_separators_become_one_space() {
        assert_eq!(normalize_text(" a\0\u{b}b\r\n\u{2029}c\t"), "a b c");
    }

    #[test]
    fn deeply_nested_bidirectional_overrides_are_ignored() {
        let content = "\u{202e}".repeat(70) + "Maya";

        assert_eq!(shape_text(&content).to_line().items.len(), 4);
    }

    #[test]
    fn blank_text_has_no_height() {
        assert_eq!(shape_text(" \n").to_line().height, 0.0);
    }
}
