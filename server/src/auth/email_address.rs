use anyhow::{bail, ensure};
use lettre::Address;
use serde::Deserialize;
use sha2::{Digest, Sha256};
use url::Host;
use utoipa::ToSchema;

const MAX_LENGTH: usize = 254;

/// An email address. The server trims it and converts it to lower case.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String, format = Email)]
pub struct EmailAddress(Address);

impl EmailAddress {
    pub fn as_str(&self) -> &str {
        self.0.as_ref()
    }

    pub fn to_sha256(&self) -> Vec<u8> {
        Sha256::digest(self.as_str()).to_vec()
    }

    pub fn into_address(self) -> Address {
        self.0
    }
}

impl TryFrom<String> for EmailAddress {
    type Error = anyhow::Error;

    /// Accepts one spelling of each address, so that variants cannot multiply its limits.
    fn try_from(text: String) -> anyhow::Result<Self> {
        let text = text.trim().to_lowercase();
        ensure!(text.len() <= MAX_LENGTH, "longer than {MAX_LENGTH} bytes");
        let address: Address = text.parse()?;
        let user = address.user();
        ensure!(
            user.is_ascii() && !user.starts_with('"'),
            "expected an unquoted ASCII local part"
        );
        match Host::parse(address.domain()) {
            Ok(Host::Domain(domain)) if domain.contains('.') => {
                Ok(Self(Address::new(user, domain)?))
            }
            _ => bail!("expected a fully qualified domain name"),
        }
    }
}
