//! A panel of large numbers side by side, each above its label.

use super::panel::{BORDER_WIDTH, build_panel};
use crate::cards::graphics::{Align, Block, Color, Fonts, Text, TextStyle, Typeface};

const VALUE: TextStyle = TextStyle::new(Typeface::Display, 88.0, Color::TEXT)
    .with_min_size(36.0)
    .with_line_height(1.05)
    .with_align(Align::Center);
const CAPTION: TextStyle = TextStyle::new(Typeface::Body, 28.0, Color::MUTED)
    .with_min_size(24.0)
    .with_align(Align::Center);
const CELL_PADDING: f32 = 20.0;

pub struct Figure<'a> {
    pub label: &'a str,
    pub value: &'a str,
    pub detail: &'a str,
    pub color: Color,
}

pub fn build_figures(fonts: &mut Fonts, figures: &[Figure], width: f32) -> Block {
    let cell_width = (width - 2.0 * (BORDER_WIDTH + CELL_PADDING)) / figures.len() as f32;
    let text_width = cell_width - 2.0 * CELL_PADDING;
    let size = choose_value_size(fonts, figures, text_width);
    let cells = figures.iter().map(|figure| {
        let value_style = TextStyle {
            size,
            color: figure.color,
            ..VALUE
        };
        let lines = [
            (figure.value, value_style),
            (figure.label, CAPTION),
            (figure.detail, CAPTION),
        ]
        .map(|(content, style)| Text::shape(fonts, content, style).fit_width(text_width));
        let cell = Block::stack_vertically(lines, 2.0, Align::Center);
        let height = cell.height;
        cell.center_in(cell_width, height)
    });
    build_panel(
        Block::stack_horizontally(cells, 0.0, Align::Start).with_padding(CELL_PADDING, 32.0),
    )
}

/// Returns the largest font size at which every value fits `max_width`, so that all values match.
fn choose_value_size(fonts: &mut Fonts, figures: &[Figure], max_width: f32) -> f32 {
    let widest = figures
        .iter()
        .map(|figure| Text::shape(fonts, figure.value, VALUE).measure_width())
        .fold(max_width, f32::max);
    (VALUE.size * (max_width / widest))
        .floor()
        .max(VALUE.min_size)
}
