import { expect, test } from "vitest";

import { renderMail } from "../render-mail";

const content = {
  to: "omar@roofing.test",
  locale: "en",
  subject: "Subject",
  heading: "Heading",
  paragraphs: [],
};

test("escapes markup in the HTML part", () => {
  const { html } = renderMail({ ...content, paragraphs: ['<b>Tar & "Tile"</b>'] });

  expect(html).toContain("&lt;b&gt;Tar &amp; &quot;Tile&quot;&lt;/b&gt;");
});

test("puts an action's URL on its own line of the text part", () => {
  const url = "https://ridgeboard.test/sign-in";

  const { text } = renderMail({ ...content, action: { label: "Sign in", url } });

  expect(text.split("\n")).toContain(url);
});

test.each(["text", "html"])("the code is the only run of six digits in the %s part", (part) => {
  const message = renderMail({ ...content, code: "482913", notes: ["It works once."] });

  expect(message[part].match(/\d{6,}/g)).toEqual(["482913"]);
});
