use std::time::Duration;

use anyhow::Context;
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::{Address, AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use url::Url;

use crate::error::{ApiError, ApiResult};

const SEND_TIMEOUT: Duration = Duration::from_secs(15);

pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl Mailer {
    pub fn new(smtp_url: &Url, sender: Mailbox) -> anyhow::Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(smtp_url.as_str())
            .context("SMTP_URL is invalid")?
            .build();
        Ok(Self { transport, sender })
    }

    pub async fn send_code(
        &self,
        recipient: Address,
        code: &str,
        lifetime_minutes: i32,
    ) -> ApiResult<()> {
        // The code is not in the subject, which lock screens and mail logs show.
        // Lines stay under 76 characters, so that no transfer encoding splits the code.
        let message = Message::builder()
            .from(self.sender.clone())
            .to(recipient.into())
            .message_id(None)
            .subject("Your Steplight sign-in code")
            .header(ContentType::TEXT_PLAIN)
            .body(format!(
                "Your Steplight sign-in code is {code}\n\n\
                 Enter it in the app within {lifetime_minutes} minutes. It works once.\n\n\
                 If you did not ask for a code, you can ignore this email.\n"
            ))
            .map_err(|_| ApiError::InvalidEmail)?;

        match tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message)).await {
            Ok(Ok(_)) => return Ok(()),
            // The text of an SMTP reply can quote the recipient, so only its status is logged.
            Ok(Err(error)) => match error.status() {
                Some(status) => tracing::error!(%status, "the SMTP server rejected the message"),
                None if error.is_response() => tracing::error!("the SMTP reply is malformed"),
                None => tracing::error!(%error, "cannot reach the SMTP server"),
            },
            Err(_) => tracing::error!("the SMTP server did not reply in {SEND_TIMEOUT:?}"),
        }
        Err(ApiError::MailUnavailable)
    }
}
