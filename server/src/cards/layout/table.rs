//! Rows under their section headings, in one column or several.

use super::CONTENT_WIDTH;
use super::columns::split_evenly;
use super::panel::{BORDER_WIDTH, INNER_RADIUS, build_divider, build_panel};
use super::row::{RowMetrics, TableRow};
use crate::cards::graphics::{Align, Block, Color, Fonts, Text, TextStyle, Typeface};

const MAX_SINGLE_COLUMN_ROWS: usize = 12;
/// A table of this height-to-width ratio makes a square card. Messaging apps limit an image's
/// longer side, so a square loses the least detail.
const TARGET_ASPECT_RATIO: f32 = 0.85;
const COLUMN_GAP: f32 = 20.0;
/// The most height that a row gains when the table stretches.
const MAX_ROW_STRETCH: f32 = 48.0;

struct Density {
    column_width: f32,
    horizontal_padding: f32,
    vertical_padding: f32,
    metrics: RowMetrics,
}

const SINGLE_COLUMN: Density = Density {
    column_width: CONTENT_WIDTH,
    horizontal_padding: 32.0,
    vertical_padding: 14.0,
    metrics: RowMetrics {
        label_size: 40.0,
        value_size: 52.0,
        detail_size: 28.0,
        gap: 24.0,
    },
};

const MULTI_COLUMN: Density = Density {
    column_width: 520.0,
    horizontal_padding: 22.0,
    vertical_padding: 9.0,
    metrics: RowMetrics {
        label_size: 30.0,
        value_size: 36.0,
        detail_size: 22.0,
        gap: 16.0,
    },
};

impl Density {
    fn get_content_width(&self) -> f32 {
        self.column_width - 2.0 * (BORDER_WIDTH + self.horizontal_padding)
    }

    fn pad_cell(&self, content: Block) -> Block {
        content
            .with_width(self.get_content_width())
            .with_padding(self.horizontal_padding, self.vertical_padding)
    }
}

pub struct Table {
    pub width: f32,
    columns: Vec<Vec<Entry>>,
}

/// A row, and the heading above it if it starts a section.
struct Entry {
    heading: Option<Block>,
    row: Block,
}

impl Entry {
    /// Includes the divider or border under each cell.
    fn measure_height(&self) -> f32 {
        self.heading
            .iter()
            .chain([&self.row])
            .map(|cell| cell.height + BORDER_WIDTH)
            .sum()
    }
}

impl Table {
    pub fn new(fonts: &mut Fonts, rows: &[TableRow]) -> Self {
        if rows.is_empty() {
            return Self {
                width: CONTENT_WIDTH,
                columns: Vec::new(),
            };
        }
        if rows.len() <= MAX_SINGLE_COLUMN_ROWS {
            return Self {
                width: CONTENT_WIDTH,
                columns: vec![build_entries(fonts, rows, &SINGLE_COLUMN)],
            };
        }
        let columns = build_columns(fonts, rows);
        let width = columns.len() as f32 * (MULTI_COLUMN.column_width + COLUMN_GAP) - COLUMN_GAP;
        Self { width, columns }
    }

    pub fn measure_height(&self) -> f32 {
        self.columns
            .iter()
            .map(|column| measure_column_height(column))
            .fold(0.0, f32::max)
    }

    /// Stretches the rows so that the columns end level and take up `spare_height`, if positive.
    pub fn into_block(self, spare_height: f32) -> Block {
        let height = self.measure_height() + spare_height.max(0.0);
        let panels = self
            .columns
            .into_iter()
            .map(|column| build_column_panel(column, height));
        Block::stack_horizontally(panels, COLUMN_GAP, Align::Start)
    }
}

fn build_entries(fonts: &mut Fonts, rows: &[TableRow], density: &Density) -> Vec<Entry> {
    let mut entries = Vec::new();
    let mut previous_section = None;
    for row in rows {
        let heading = (row.section != previous_section)
            .then(|| build_heading(fonts, row.section.unwrap_or_default(), density));
        let content = row.build_block(fonts, &density.metrics, density.get_content_width());
        entries.push(Entry {
            heading,
            row: density.pad_cell(content),
        });
        previous_section = row.section;
    }
    entries
}

fn build_heading(fonts: &mut Fonts, section: &str, density: &Density) -> Block {
    let style = TextStyle::new(
        Typeface::Label,
        density.metrics.detail_size + 2.0,
        Color::ACCENT,
    );
    density.pad_cell(Text::shape(fonts, section, style).fit_width(density.get_content_width()))
}

/// A section that continues into the next column repeats its heading there.
fn build_columns(fonts: &mut Fonts, rows: &[TableRow]) -> Vec<Vec<Entry>> {
    let entries = build_entries(fonts, rows, &MULTI_COLUMN);
    let heights: Vec<_> = entries.iter().map(Entry::measure_height).collect();
    let mut entries = entries.into_iter();
    let mut columns = Vec::new();
    for range in split_evenly(&heights, choose_column_count(heights.iter().sum())) {
        let mut column: Vec<_> = entries.by_ref().take(range.len()).collect();
        column[0].heading = rows[range.start]
            .section
            .map(|section| build_heading(fonts, section, &MULTI_COLUMN));
        columns.push(column);
    }
    columns
}

fn choose_column_count(total_height: f32) -> usize {
    let single_column_ratio = total_height / (MULTI_COLUMN.column_width + COLUMN_GAP);
    (single_column_ratio / TARGET_ASPECT_RATIO)
        .sqrt()
        .round()
        .max(2.0) as usize
}

fn measure_column_height(column: &[Entry]) -> f32 {
    BORDER_WIDTH + column.iter().map(Entry::measure_height).sum::<f32>()
}

fn build_column_panel(column: Vec<Entry>, height: f32) -> Block {
    let row_count = column.len();
    let mut spare_height = height - measure_column_height(&column);
    let mut cells = Vec::new();
    for (index, Entry { heading, row }) in column.into_iter().enumerate() {
        let width = row.width;
        if let Some(heading) = heading {
            cells.extend([shade_heading(heading, index == 0), build_divider(width)]);
        }
        let stretch = (spare_height / (row_count - index) as f32)
            .floor()
            .min(MAX_ROW_STRETCH);
        spare_height -= stretch;
        cells.extend([row.with_padding(0.0, stretch / 2.0), build_divider(width)]);
    }
    // The panel's border replaces the last divider.
    cells.pop();
    build_panel(Block::stack_vertically(cells, 0.0, Align::Start))
}

/// Puts `heading` on a raised band, whose top corners follow the panel's if it `is_first`.
fn shade_heading(heading: Block, is_first: bool) -> Block {
    let (width, height) = (heading.width, heading.height);
    let radius = if is_first { INNER_RADIUS } else { 0.0 };
    let mut band = Block::from_rectangle(width, height, radius, Color::RAISED);
    let lower_half_height = (height / 2.0).ceil();
    band.add_child(
        0.0,
        height - lower_half_height,
        Block::from_rectangle(width, lower_half_height, 0.0, Color::RAISED),
    );
    band.add_child(0.0, 0.0, heading);
    band
}
