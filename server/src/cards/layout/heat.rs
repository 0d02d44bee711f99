//! The heat card: the score, its position on the heat scale, and the readings behind it.

use super::GAP;
use super::conditions::{
    SCORE_BANDS, format_number, format_temperature, get_score_color, is_above_cap,
};
use super::figures::{Figure, build_figures};
use crate::cards::graphics::{Align, Block, Color, Fonts, Text, TextStyle, Typeface};
use crate::cards::request::{CardConditions, CardRequest, TemperatureUnit};

const SCORE_LABEL: TextStyle = TextStyle::new(Typeface::Label, 32.0, Color::MUTED);
const TICK_LABEL: TextStyle = TextStyle::new(Typeface::Body, 26.0, Color::MUTED);
const ADVICE: TextStyle = TextStyle::new(Typeface::Body, 28.0, Color::MUTED).with_min_size(24.0);

const SCALE_MIN_SCORE: f64 = 90.0;
const SCALE_MAX_SCORE: f64 = 190.0;
/// Above this score, the card refers to the local heat policy.
const ADVICE_SCORE: f64 = 160.0;
const ADVICE_TEXT: &str =
    "Follow your school’s or race’s heat policy. The score is not a WBGT reading.";

const BAND_HEIGHT: f32 = 18.0;
const BAND_GAP: f32 = 6.0;
const MARKER_SIZE: f32 = 46.0;

pub fn build_hero(fonts: &mut Fonts, request: &CardRequest, width: f32, min_height: f32) -> Block {
    let conditions = request
        .conditions
        .expect("validation requires conditions when type is heat");
    let mut parts = vec![
        build_scale(fonts, conditions.score, width),
        build_readings(
            fonts,
            conditions,
            request.temp_unit.unwrap_or_default(),
            width,
        ),
    ];
    if conditions.score > ADVICE_SCORE {
        parts.push(Text::shape(fonts, ADVICE_TEXT, ADVICE).fit_width(width));
    }
    let details = Block::stack_vertically(parts, GAP, Align::Center);

    let score_size = if is_above_cap(request) { 320.0 } else { 480.0 };
    let score = build_score(fonts, conditions.score, score_size, width);
    let score_height = score.height.max(min_height - details.height - GAP);
    Block::stack_vertically(
        [score.center_in(width, score_height), details],
        GAP,
        Align::Center,
    )
}

fn build_score(fonts: &mut Fonts, score: f64, size: f32, max_width: f32) -> Block {
    let style = TextStyle::new(Typeface::Display, size, get_score_color(score))
        .with_min_size(200.0)
        .with_line_height(0.85);
    let lines = [
        Text::shape(fonts, &format_number(score), style).fit_width(max_width),
        Text::shape(fonts, "Heat score", SCORE_LABEL).to_line(),
    ];
    Block::stack_vertically(lines, 0.0, Align::Center)
}

fn build_scale(fonts: &mut Fonts, score: f64, width: f32) -> Block {
    let get_x = |score: f64| {
        let fraction = (score - SCALE_MIN_SCORE) / (SCALE_MAX_SCORE - SCALE_MIN_SCORE);
        fraction.clamp(0.0, 1.0) as f32 * width
    };
    let mut scale = Block::new(width, MARKER_SIZE + 32.0);
    let mut left = 0.0;
    for (max_score, color) in SCORE_BANDS {
        let mut right = get_x(max_score);
        if max_score.is_finite() {
            let label = Text::shape(fonts, &format_number(max_score), TICK_LABEL).to_line();
            scale.add_child(right - label.width / 2.0, MARKER_SIZE, label);
            right -= BAND_GAP / 2.0;
        }
        let band = Block::from_rectangle(right - left, BAND_HEIGHT, BAND_HEIGHT / 2.0, color);
        scale.add_child(left, (MARKER_SIZE - BAND_HEIGHT) / 2.0, band);
        left = right + BAND_GAP;
    }
    let marker = Block::from_rectangle(30.0, 30.0, 15.0, Color::TEXT)
        .center_in(MARKER_SIZE, MARKER_SIZE)
        .with_background(MARKER_SIZE / 2.0, Color::PAGE);
    scale.add_child(
        get_x(score).clamp(15.0, width - 15.0) - MARKER_SIZE / 2.0,
        0.0,
        marker,
    );
    scale
}

fn build_readings(
    fonts: &mut Fonts,
    conditions: CardConditions,
    unit: TemperatureUnit,
    width: f32,
) -> Block {
    let temperature = format_temperature(conditions.temp_f, unit);
    let dew_point = format_temperature(conditions.dew_f, unit);
    let penalty = format!("{}%", format_number(conditions.penalty_pct));
    let figures = [
        ("Temperature", &temperature, Color::TEXT),
        ("Dew point", &dew_point, Color::TEXT),
        ("Slower", &penalty, get_score_color(conditions.score)),
    ]
    .map(|(label, value, color)| Figure {
        label,
        value,
        detail: "",
        color,
    });
    build_figures(fonts, &figures, width)
}
