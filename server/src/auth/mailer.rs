//! Sends sign-in codes by SMTP.

use std::time::Duration;

use anyhow::anyhow;
use axum::http::StatusCode;
use lettre::message::{Mailbox, SinglePart};
use lettre::transport::smtp;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use secrecy::ExposeSecret;
use tokio::time::timeout;

use super::email_address::EmailAddress;
use super::limits::CODE_LIFETIME_MINUTES;
use crate::Config;
use crate::error::{ApiError, ApiResult};

/// Covers the whole SMTP session. The transport's own timeout covers only the connection attempt.
const SEND_TIMEOUT: Duration = Duration::from_secs(5);

pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl Mailer {
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        let builder =
            AsyncSmtpTransport::<Tokio1Executor>::from_url(config.smtp_url.expose_secret())
                .map_err(|error| anyhow!("SMTP_URL is invalid: {error}"))?;
        Ok(Self {
            transport: builder.build(),
            sender: config.mail_from.clone(),
        })
    }

    pub async fn send_code(&self, recipient: EmailAddress, code: &str) -> ApiResult<()> {
        let message = self.build_message(recipient, code)?;
        let cause = match timeout(SEND_TIMEOUT, self.transport.send(message)).await {
            Ok(Ok(_)) => return Ok(()),
            Ok(Err(error)) => describe_error(&error),
            Err(_) => format!("timeout after {SEND_TIMEOUT:?}"),
        };
        tracing::warn!("cannot send a sign-in email: {cause}");
        Err(ApiError::new(
            StatusCode::SERVICE_UNAVAILABLE,
            "email_unavailable",
            "the SMTP server did not accept the email",
        ))
    }

    fn build_message(&self, recipient: EmailAddress, code: &str) -> anyhow::Result<Message> {
        let message_id = format!(
            "<{:032x}@{}>",
            rand::random::<u128>(),
            self.sender.email.domain()
        );
        let body = format!(
            include_str!("sign_in_email.txt"),
            code = code,
            lifetime_minutes = CODE_LIFETIME_MINUTES,
        );
        Ok(Message::builder()
            .from(self.sender.clone())
            .to(recipient.into_address().into())
            .subject(format!("{code} is your Dewsplit sign-in code"))
            .message_id(Some(message_id))
            .singlepart(SinglePart::plain(body))?)
    }
}

/// Omits the text of the SMTP server's reply, which often repeats the recipient's address.
fn describe_error(error: &smtp::Error) -> String {
    match error.status() {
        Some(status) => format!("SMTP status {status}"),
        None if error.is_response() => "malformed SMTP reply".to_owned(),
        None => error.to_string(),
    }
}
