//! The content of one table row: an optional bar, the label, the value and an optional verdict.

use crate::cards::graphics::{Align, Block, Color, Fonts, Icon, Text, TextStyle, Typeface};
use crate::cards::request::{CardRow, Verdict};

/// Text shrinks to this fraction of its size before it wraps.
const MIN_SIZE_RATIO: f32 = 0.8;
/// The value's share of a row's text width when both it and the label are too long.
const VALUE_WIDTH_RATIO: f32 = 0.55;
const UNIT_GAP: f32 = 6.0;

pub struct TableRow<'a> {
    pub section: Option<&'a str>,
    pub bar_color: Option<Color>,
    pub label: &'a str,
    pub label_detail: &'a str,
    pub label_detail_color: Color,
    pub value: &'a str,
    pub value_color: Color,
    pub value_detail: &'a str,
    pub verdict: Option<Verdict>,
}

/// The font sizes of a row, and the least space between its parts.
pub struct RowMetrics {
    pub label_size: f32,
    pub value_size: f32,
    pub detail_size: f32,
    pub gap: f32,
}

impl<'a> From<&'a CardRow> for TableRow<'a> {
    fn from(row: &'a CardRow) -> Self {
        Self {
            section: row
                .section
                .as_deref()
                .filter(|section| !section.trim().is_empty()),
            bar_color: None,
            label: &row.label,
            label_detail: row.detail.as_deref().unwrap_or_default(),
            label_detail_color: Color::MUTED,
            value: &row.value,
            value_color: Color::TEXT,
            value_detail: "",
            verdict: row.verdict,
        }
    }
}

impl TableRow<'_> {
    /// Greys the row, for paces that are for reference only.
    pub fn mute_colors(&mut self) {
        self.bar_color = self.bar_color.and(Some(Color::BORDER));
        self.label_detail_color = Color::MUTED;
        self.value_color = Color::MUTED;
    }

    pub fn build_block(&self, fonts: &mut Fonts, metrics: &RowMetrics, width: f32) -> Block {
        let bar = self
            .bar_color
            .map(|color| Block::from_rectangle(10.0, metrics.value_size * 1.5, 5.0, color));
        let badge = self
            .verdict
            .map(|verdict| build_verdict_badge(fonts, verdict, metrics.detail_size));
        let reserved_width: f32 = bar
            .iter()
            .chain(&badge)
            .map(|block| block.width + metrics.gap)
            .sum();
        let text_width = width - reserved_width - metrics.gap;

        let label_lines = self.shape_label(fonts, metrics);
        let label_width = label_lines
            .iter()
            .map(Text::measure_width)
            .fold(0.0, f32::max);
        let max_value_width = (text_width - label_width).max(text_width * VALUE_WIDTH_RATIO);
        let value = self.build_value(fonts, metrics, max_value_width);
        let label_lines = label_lines.map(|line| line.fit_width(text_width - value.width));
        let label = Block::stack_vertically(label_lines, 2.0, Align::Start);

        let [left, right] = [
            [bar.unwrap_or_default(), label],
            [value, badge.unwrap_or_default()],
        ]
        .map(|parts| Block::stack_horizontally(parts, metrics.gap, Align::Center));
        Block::justify_pair(left, right, width)
    }

    fn shape_label(&self, fonts: &mut Fonts, metrics: &RowMetrics) -> [Text; 2] {
        let label_style = create_style(Typeface::Label, metrics.label_size, Color::TEXT);
        let detail_style =
            create_style(Typeface::Body, metrics.detail_size, self.label_detail_color);
        [
            Text::shape(fonts, self.label, label_style),
            Text::shape(fonts, self.label_detail, detail_style),
        ]
    }

    fn build_value(&self, fonts: &mut Fonts, metrics: &RowMetrics, max_width: f32) -> Block {
        let number_style = create_style(Typeface::Display, metrics.value_size, self.value_color)
            .with_tabular_figures()
            .with_align(Align::End);
        let detail_style =
            create_style(Typeface::Body, metrics.detail_size, Color::MUTED).with_align(Align::End);
        let (number, unit) = split_pace_unit(self.value);
        let unit = Text::shape(fonts, unit, detail_style).to_line();
        let number =
            Text::shape(fonts, number, number_style).fit_width(max_width - unit.width - UNIT_GAP);
        // The padding raises the unit to the number's baseline.
        let unit = unit.with_padding(0.0, number_style.get_descent() - detail_style.get_descent());
        let lines = [
            Block::stack_horizontally([number, unit], UNIT_GAP, Align::End),
            Text::shape(fonts, self.value_detail, detail_style).fit_width(max_width),
        ];
        Block::stack_vertically(lines, 0.0, Align::End)
    }
}

fn create_style(typeface: Typeface, size: f32, color: Color) -> TextStyle {
    TextStyle::new(typeface, size, color)
        .with_min_size((size * MIN_SIZE_RATIO).round())
        .with_line_height(1.12)
}

/// Splits "6:02–6:13 /mi" into its number and unit. Any other value has an empty unit.
fn split_pace_unit(value: &str) -> (&str, &str) {
    ["/mi", "/km"]
        .into_iter()
        .find_map(|unit| Some((value.strip_suffix(unit)?, unit)))
        .unwrap_or((value, ""))
}

fn build_verdict_badge(fonts: &mut Fonts, verdict: Verdict, size: f32) -> Block {
    let (word, icon, color) = match verdict {
        Verdict::Hit => ("Hit", Icon::CHECK, Color::ACCENT),
        Verdict::Hot => ("Hot", Icon::FLAME, Color::ORANGE),
        Verdict::Cold => ("Cold", Icon::SNOWFLAKE, Color::BLUE),
    };
    let word = Text::shape(fonts, word, TextStyle::new(Typeface::Label, size, color)).to_line();
    Block::stack_horizontally(
        [Block::from_icon(icon, size, color), word],
        size / 4.0,
        Align::Center,
    )
    .center_in(size * 4.75, (size * 1.85).round())
    .with_background(size, color.blend_over(Color::PANEL, 0.14))
    // As tall as a label with a detail, so that reps with and without one have equal heights.
    .with_padding(0.0, size / 2.0)
}
