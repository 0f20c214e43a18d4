import { PUBLIC_URL } from "./support/deployment";
import { expect, test } from "./support/fixtures";

const CUSTOMER_E164 = "+12125550142";

test("a text arrives over SMPP and its reply is submitted", async ({
  deployment,
  number,
  dana,
}) => {
  await deployment.smsc.deliverText(CUSTOMER_E164, number.e164, "Are you open today?");
  await dana.openApp("/");
  await dana.page.getByText("Are you open today?").click();

  await dana.page.getByRole("textbox", { name: "Write a text" }).fill("Until five.");
  await dana.pressButton("Send");

  await expect
    .poll(() => deployment.smsc.submittedTexts)
    .toEqual([{ to: CUSTOMER_E164, body: "Until five." }]);
});

for (const path of ["/ari/asterisk/ping", "/ws/ari/asterisk/ping", "/dev/mail"]) {
  test(`the proxy answers ${path} with the web app`, async ({ deployment: _deployment }) => {
    const response = await fetch(PUBLIC_URL + path);

    expect(await response.text()).toContain('<div id="root">');
  });
}

for (const path of ["/", "/api/health"]) {
  test(`${path} has the security headers`, async ({ deployment: _deployment }) => {
    const { headers } = await fetch(PUBLIC_URL + path);

    expect(headers.get("Content-Security-Policy")).toContain("frame-ancestors 'none'");
    expect(headers.get("Strict-Transport-Security")).toContain("max-age");
    expect(headers.get("X-Content-Type-Options")).toContain("nosniff");
  });
}
