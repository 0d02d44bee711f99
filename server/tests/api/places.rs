//! `GET /places`.

use reqwest::{Method, Response};
use serde_json::json;

use crate::support::{TestServer, assert_error, read_json};

async fn send_search(server: &TestServer, query: &str) -> Response {
    let request = server.build_request(Method::GET, "/places");
    request.query(&[("q", query)]).send().await.unwrap()
}

async fn search_names(server: &TestServer, query: &str) -> Vec<String> {
    let body = read_json(send_search(server, query).await, 200).await;
    let places = body.as_array().unwrap().iter();
    places
        .map(|place| place["name"].as_str().unwrap().to_owned())
        .collect()
}

/// Takes pairs of a query and the expected name of its first result.
async fn assert_first_results(cases: &[(&str, &str)]) {
    let server = TestServer::start().await;
    for &(query, expected_name) in cases {
        let names = search_names(&server, query).await;
        let first_name = names.first().map(String::as_str);
        assert_eq!(first_name, Some(expected_name), "query: {query}");
    }
}

#[tokio::test]
async fn returns_the_name_and_coordinates() {
    let server = TestServer::start().await;

    let body = read_json(send_search(&server, "Marfa, TX").await, 200).await;

    assert_eq!(
        body,
        json!([{ "name": "Marfa, TX", "lat": 30.31, "lon": -104.02 }])
    );
}

#[tokio::test]
async fn ranks_equal_names_by_population() {
    assert_first_results(&[("Paris", "Paris, France"), ("Portland", "Portland, OR")]).await;
}

#[tokio::test]
async fn prefers_a_us_town_to_a_slightly_larger_namesake() {
    assert_first_results(&[("Cambridge", "Cambridge, MA")]).await;
}

#[tokio::test]
async fn prefers_a_whole_name_to_a_prefix() {
    assert_first_results(&[("Spring", "Spring, TX")]).await;
}

#[tokio::test]
async fn narrows_by_state_or_country() {
    assert_first_results(&[
        ("Portland, ME", "Portland, ME"),
        ("portland maine", "Portland, ME"),
        ("Detroit, Michigan", "Detroit, MI"),
        ("Paris, TX, USA", "Paris, TX"),
        ("paris texas united states", "Paris, TX"),
        ("London, Ontario", "London, Canada"),
        ("Cambridge UK", "Cambridge, United Kingdom"),
    ])
    .await;
}

#[tokio::test]
async fn ignores_a_county() {
    assert_first_results(&[("Paris, Lamar County, TX", "Paris, TX")]).await;
}

#[tokio::test]
async fn ignores_a_county_whose_name_matches_another_region() {
    assert_first_results(&[
        ("Orlando, Orange, FL", "Orlando, FL"),
        ("Irvine, Orange, CA", "Irvine, CA"),
        ("Grand Rapids, Kent, MI", "Grand Rapids, MI"),
        ("Beaverton, Washington, OR", "Beaverton, OR"),
        ("Beaverton, Washington, OR, USA", "Beaverton, OR"),
    ])
    .await;
}

#[tokio::test]
async fn ignores_case_accents_punctuation_and_spaces() {
    assert_first_results(&[
        ("SAO PAULO", "São Paulo, Brazil"),
        ("Coeur d’Alene", "Coeur d'Alene, ID"),
        ("winston salem", "Winston-Salem, NC"),
        ("De Kalb, IL", "DeKalb, IL"),
    ])
    .await;
}

#[tokio::test]
async fn equates_abbreviations_with_their_words() {
    assert_first_results(&[
        ("Saint Louis", "St. Louis, MO"),
        ("Ft. Worth", "Fort Worth, TX"),
        ("mt pleasant sc", "Mount Pleasant, SC"),
    ])
    .await;
}

#[tokio::test]
async fn finds_a_city_by_an_alias() {
    assert_first_results(&[("NYC", "New York City, NY"), ("München", "Munich, Germany")]).await;
}

#[tokio::test]
async fn prefers_a_name_to_a_larger_citys_alias_within_a_state() {
    assert_first_results(&[("Franklin, OH", "Franklin, OH")]).await;
}

#[tokio::test]
async fn completes_a_partly_typed_query() {
    assert_first_results(&[
        ("flagst", "Flagstaff, AZ"),
        ("port st l", "Port Saint Lucie, FL"),
        ("Portland, Mai", "Portland, ME"),
        ("9740", "Eugene, OR"),
    ])
    .await;
}

#[tokio::test]
async fn reads_a_final_abbreviation_as_a_prefix_too() {
    let server = TestServer::start().await;

    let names = search_names(&server, "st").await;

    assert!(names.contains(&"St. Louis, MO".to_owned()));
    assert!(names.contains(&"Stockholm, Sweden".to_owned()));
}

#[tokio::test]
async fn returns_at_most_8_results() {
    let server = TestServer::start().await;

    assert_eq!(search_names(&server, "s").await.len(), 8);
}

#[tokio::test]
async fn reads_a_zip_code_as_american_text() {
    assert_first_results(&[
        ("06902", "Stamford, CT"),
        ("19013", "Chester, PA"),
        ("78701-1234", "Austin, TX"),
        ("00901", "San Juan, Puerto Rico"),
    ])
    .await;
}

#[tokio::test]
async fn finds_a_zip_code_followed_by_the_united_states() {
    assert_first_results(&[
        ("78701, USA", "Austin, TX"),
        ("02134 US", "Allston, MA"),
        ("78701, United States", "Austin, TX"),
        ("78701-1234, U.S.A.", "Austin, TX"),
        ("78701, Unit", "Austin, TX"),
        ("Portland 04101, USA", "Portland, ME"),
    ])
    .await;
}

#[tokio::test]
async fn ignores_a_postal_code_followed_by_another_country() {
    assert_first_results(&[("Paris 75001, France", "Paris, France")]).await;
}

#[tokio::test]
async fn prefers_a_trailing_zip_code_to_the_name() {
    assert_first_results(&[("Portland 04101", "Portland, ME")]).await;
}

#[tokio::test]
async fn searches_by_name_if_the_zip_code_is_unassigned() {
    assert_first_results(&[("Eugene, OR 00000", "Eugene, OR")]).await;
}

#[tokio::test]
async fn returns_an_empty_list_if_nothing_matches() {
    let server = TestServer::start().await;

    for query in ["qqqqqq", "00000", "Marfa, OR", ", .", "\0"] {
        assert!(
            search_names(&server, query).await.is_empty(),
            "query: {query}"
        );
    }
}

#[tokio::test]
async fn rejects_a_missing_blank_or_overlong_query() {
    let server = TestServer::start().await;

    for path in [
        "/places",
        "/places?q=",
        "/places?q=+",
        &format!("/places?q={}", "a".repeat(101)),
    ] {
        assert_error(server.get(path).await, 400, "invalid_query").await;
    }
}
