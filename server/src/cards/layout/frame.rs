//! The header and footer that every card type shares.

use super::GAP;
use super::conditions::{
    SCORE_CAP, format_number, format_temperature, get_score_color, is_above_cap,
};
use super::panel::build_divider;
use crate::cards::graphics::{Align, Block, Color, Fonts, Icon, Text, TextStyle, Typeface};
use crate::cards::request::{CardRequest, CardType};

const WORDMARK: TextStyle = TextStyle::new(Typeface::Wordmark, 48.0, Color::TEXT);
const TYPE_NAME: TextStyle = TextStyle::new(Typeface::Label, 28.0, Color::MUTED);
const TITLE: TextStyle = TextStyle::new(Typeface::Display, 80.0, Color::TEXT)
    .with_min_size(56.0)
    .with_line_height(1.1);
const SUBTITLE: TextStyle = TextStyle::new(Typeface::Body, 36.0, Color::MUTED).with_min_size(30.0);
const WARNING_TITLE: TextStyle = TextStyle::new(Typeface::Display, 46.0, Color::PAGE);
const WARNING_BODY: TextStyle = TextStyle::new(Typeface::Label, 30.0, Color::PAGE);
const NOTE: TextStyle = TextStyle::new(Typeface::Body, 34.0, Color::TEXT).with_line_height(1.3);
const CONDITIONS: TextStyle =
    TextStyle::new(Typeface::Display, 36.0, Color::TEXT).with_min_size(24.0);
const DISCLAIMER: TextStyle = TextStyle::new(Typeface::Body, 26.0, Color::MUTED);
const ATTRIBUTION: TextStyle = TextStyle::new(Typeface::Body, 24.0, Color::MUTED);

const BANNER_PADDING: f32 = 28.0;
/// Later line breaks are drawn as spaces, which bounds the note's height.
const MAX_NOTE_PARAGRAPHS: usize = 20;

pub fn build_header(fonts: &mut Fonts, request: &CardRequest, width: f32) -> Block {
    let title = Text::shape(fonts, &request.title, TITLE).fit_width(width);
    let subtitle = request.subtitle.as_deref().unwrap_or_default();
    let subtitle = Text::shape(fonts, subtitle, SUBTITLE).fit_width(width);
    let mut parts = vec![
        build_brand_line(fonts, request.card_type, width),
        Block::stack_vertically([title, subtitle], 4.0, Align::Start),
    ];
    if is_above_cap(request) {
        parts.push(build_warning(fonts, width));
    }
    if let Some(note) = &request.note {
        parts.push(build_note(fonts, note, width));
    }
    Block::stack_vertically(parts, GAP, Align::Start)
}

fn build_brand_line(fonts: &mut Fonts, card_type: CardType, width: f32) -> Block {
    let type_name = match card_type {
        CardType::Board => "Workout board",
        CardType::Paces => "Training paces",
        CardType::Heat => "Heat report",
        CardType::Pr => "New PR",
        CardType::Session => "Session results",
    };
    let mark = Block::from_icon(Icon::MARK, 54.0, Color::ACCENT);
    let wordmark = Text::shape(fonts, "dewsplit", WORDMARK).to_line();
    let brand = Block::stack_horizontally([mark, wordmark], 10.0, Align::Center);
    Block::justify_pair(
        brand,
        Text::shape(fonts, type_name, TYPE_NAME).to_line(),
        width,
    )
}

fn build_warning(fonts: &mut Fonts, width: f32) -> Block {
    let body = format!("Heat score is above {SCORE_CAP}. Paces are for reference only.");
    let lines = [
        Text::shape(fonts, "Running not recommended", WARNING_TITLE).to_line(),
        Text::shape(fonts, &body, WARNING_BODY).to_line(),
    ];
    let parts = [
        Block::from_icon(Icon::WARNING, 68.0, Color::PAGE),
        Block::stack_vertically(lines, 0.0, Align::Start),
    ];
    build_banner(
        Block::stack_horizontally(parts, 24.0, Align::Center),
        width,
        Color::RED,
    )
}

fn build_note(fonts: &mut Fonts, note: &str, width: f32) -> Block {
    let paragraphs = note.splitn(MAX_NOTE_PARAGRAPHS, '\n').map(|paragraph| {
        Text::shape(fonts, paragraph, NOTE).fit_width(width - 2.0 * BANNER_PADDING)
    });
    let text = Block::stack_vertically(paragraphs, 10.0, Align::Start);
    if text.height == 0.0 {
        return Block::default();
    }
    build_banner(text, width, Color::TINT)
}

fn build_banner(content: Block, width: f32, color: Color) -> Block {
    content
        .with_padding(BANNER_PADDING, 20.0)
        .with_width(width)
        .with_background(24.0, color)
}

pub fn build_footer(fonts: &mut Fonts, request: &CardRequest, width: f32) -> Block {
    let disclaimer = Text::shape(fonts, "Not medical advice", DISCLAIMER).to_line();
    let conditions = build_conditions_line(fonts, request, width - disclaimer.width - GAP);
    let attribution = request.attribution.as_deref().unwrap_or_default();
    let lines = [
        Block::justify_pair(conditions, disclaimer, width),
        Text::shape(fonts, attribution, ATTRIBUTION).fit_width(width),
    ];
    let text = Block::stack_vertically(lines, 6.0, Align::Start);
    Block::stack_vertically([build_divider(width), text], 24.0, Align::Start)
}

fn build_conditions_line(fonts: &mut Fonts, request: &CardRequest, max_width: f32) -> Block {
    let Some(conditions) = request.conditions else {
        return match request.card_type {
            CardType::Board | CardType::Paces => {
                Text::shape(fonts, "Not adjusted for heat", CONDITIONS).to_line()
            }
            CardType::Heat | CardType::Pr | CardType::Session => Block::default(),
        };
    };
    let penalty = match format_number(conditions.penalty_pct).as_str() {
        "0" => "no penalty".to_owned(),
        percent => format!("−{percent}%"),
    };
    let penalty_style = CONDITIONS.with_color(get_score_color(conditions.score));
    let penalty = Text::shape(fonts, &penalty, penalty_style).to_line();

    let unit = request.temp_unit.unwrap_or_default();
    let readings = format!(
        "{} / {} dew · score {} ·",
        format_temperature(conditions.temp_f, unit),
        format_temperature(conditions.dew_f, unit),
        format_number(conditions.score),
    );
    let readings = Text::shape(fonts, &readings, CONDITIONS).fit_width(max_width - penalty.width);
    Block::stack_horizontally([readings, penalty], 8.0, Align::Center)
}
