//! The PR card: the record under a trophy, on the accent colour.

use super::row::TableRow;
use crate::cards::graphics::{Align, Block, Color, Fonts, Icon, Text, TextStyle, Typeface};
use crate::cards::request::CardRow;

const TIME: TextStyle = TextStyle::new(Typeface::Display, 320.0, Color::ON_ACCENT)
    .with_min_size(96.0)
    .with_line_height(0.95)
    .with_align(Align::Center);
const DISTANCE: TextStyle = TextStyle::new(Typeface::Display, 76.0, Color::ON_ACCENT)
    .with_min_size(48.0)
    .with_align(Align::Center);
const DETAIL: TextStyle =
    TextStyle::new(Typeface::Label, 36.0, Color::ON_ACCENT).with_align(Align::Center);
const PADDING: f32 = 56.0;

pub fn build_hero(
    fonts: &mut Fonts,
    record: Option<&CardRow>,
    width: f32,
    min_height: f32,
) -> Block {
    let mut parts =
        vec![Block::from_icon(Icon::TROPHY, 132.0, Color::ON_ACCENT).with_padding(0.0, 14.0)];
    if let Some(record) = record {
        let detail = record.detail.as_deref().unwrap_or_default();
        for (content, style) in [
            (record.value.as_str(), TIME),
            (&record.label, DISTANCE),
            (detail, DETAIL),
        ] {
            parts.push(Text::shape(fonts, content, style).fit_width(width - 2.0 * PADDING));
        }
    }
    let content = Block::stack_vertically(parts, 0.0, Align::Center);
    let height = min_height.max(content.height + 2.0 * PADDING);
    content
        .center_in(width, height)
        .with_background(48.0, Color::ACCENT)
}

pub fn style_rows(rows: &mut [TableRow]) {
    for row in rows {
        row.value_color = Color::ACCENT;
    }
}
