//! The body of `POST /cards`. Lengths count Unicode code points.

use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;

pub const MAX_ATTRIBUTION_LENGTH: usize = 200;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CardRequest {
    #[serde(rename = "type")]
    #[garde(skip)]
    pub card_type: CardType,
    #[garde(length(chars, max = 160))]
    #[schema(max_length = 160)]
    pub title: String,
    #[garde(length(chars, max = 160))]
    #[schema(max_length = 160)]
    pub subtitle: Option<String>,
    #[garde(length(max = 250), dive)]
    #[schema(max_items = 250)]
    pub rows: Vec<CardRow>,
    /// Required when `type` is `heat`.
    #[garde(dive, custom(require_for_heat_card(self.card_type)))]
    pub conditions: Option<CardConditions>,
    /// The unit in which temperatures are drawn. The default is `F`.
    #[garde(skip)]
    pub temp_unit: Option<TemperatureUnit>,
    /// The weather source's credit.
    #[garde(length(chars, max = MAX_ATTRIBUTION_LENGTH))]
    #[schema(max_length = 200)]
    pub attribution: Option<String>,
    #[garde(length(chars, max = 600))]
    #[schema(max_length = 600)]
    pub note: Option<String>,
}

#[derive(Clone, Copy, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum CardType {
    Board,
    Paces,
    Heat,
    Pr,
    Session,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct CardRow {
    #[garde(length(chars, max = 80))]
    #[schema(max_length = 80)]
    pub label: String,
    #[garde(length(chars, max = 40))]
    #[schema(max_length = 40)]
    pub value: String,
    /// A small second line.
    #[garde(length(chars, max = 80))]
    #[schema(max_length = 80)]
    pub detail: Option<String>,
    /// Drawn as a heading where it differs from the previous row's.
    #[garde(length(chars, max = 60))]
    #[schema(max_length = 60)]
    pub section: Option<String>,
    #[garde(skip)]
    pub verdict: Option<Verdict>,
}

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum Verdict {
    Hit,
    Hot,
    Cold,
}

#[derive(Clone, Copy, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CardConditions {
    #[garde(range(min = -200.0, max = 200.0))]
    #[schema(minimum = -200, maximum = 200)]
    pub temp_f: f64,
    #[garde(range(min = -200.0, max = 200.0))]
    #[schema(minimum = -200, maximum = 200)]
    pub dew_f: f64,
    #[garde(range(min = -400.0, max = 400.0))]
    #[schema(minimum = -400, maximum = 400)]
    pub score: f64,
    #[garde(range(min = 0.0, max = 100.0))]
    #[schema(minimum = 0, maximum = 100)]
    pub penalty_pct: f64,
}

#[derive(Clone, Copy, Default, Deserialize, ToSchema)]
pub enum TemperatureUnit {
    #[default]
    #[serde(rename = "F")]
    Fahrenheit,
    #[serde(rename = "C")]
    Celsius,
}

fn require_for_heat_card(
    card_type: CardType,
) -> impl FnOnce(&Option<CardConditions>, &()) -> garde::Result {
    move |conditions, ()| match (card_type, conditions) {
        (CardType::Heat, None) => Err(garde::Error::new("required when type is heat")),
        _ => Ok(()),
    }
}
