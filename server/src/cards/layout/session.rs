//! The session card: summary figures above the reps or athletes.

use super::figures::{Figure, build_figures};
use crate::cards::graphics::{Block, Color, Fonts};
use crate::cards::request::{CardRequest, CardRow};

const MAX_SUMMARY_ROWS: usize = 3;

/// Counts the leading rows that have no verdict or section.
///
/// A request of bare labels and values has no summary: nothing distinguishes its rows from reps.
pub fn count_summary_rows(request: &CardRequest) -> usize {
    let is_summary = |row: &CardRow| row.verdict.is_none() && row.section.is_none();
    let is_bare = |row: &CardRow| is_summary(row) && row.detail.is_none();
    if request.subtitle.is_none() && request.rows.iter().all(is_bare) {
        return 0;
    }
    request
        .rows
        .iter()
        .take(MAX_SUMMARY_ROWS)
        .take_while(|row| is_summary(row))
        .count()
}

pub fn build_summary(fonts: &mut Fonts, rows: &[CardRow], width: f32) -> Block {
    if rows.is_empty() {
        return Block::default();
    }
    let figures: Vec<_> = rows
        .iter()
        .map(|row| Figure {
            label: &row.label,
            value: &row.value,
            detail: row.detail.as_deref().unwrap_or_default(),
            color: Color::TEXT,
        })
        .collect();
    build_figures(fonts, &figures, width)
}
