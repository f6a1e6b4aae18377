import type { InfoTopic } from "@/navigation/routes";
import { OVERDUE_ADVICE, THAWING_ADVICE } from "../kitchen/cook-by-text";
import type { IconName } from "../ui/icon";

export const DISCLAIMER =
  "Recipes are original, written with AI help and not kitchen-tested. Fridge times are general guidance. Lowflame gives no nutrition, diet, allergy or medical advice.";

const MIT_LICENSE = `Permission is hereby granted, free of charge, to any person obtaining a copy of this software and associated documentation files (the "Software"), to deal in the Software without restriction, including without limitation the rights to use, copy, modify, merge, publish, distribute, sublicense, and/or sell copies of the Software, and to permit persons to whom the Software is furnished to do so, subject to the following conditions:

The above copyright notice and this permission notice shall be included in all copies or substantial portions of the Software.

THE SOFTWARE IS PROVIDED "AS IS", WITHOUT WARRANTY OF ANY KIND, EXPRESS OR IMPLIED, INCLUDING BUT NOT LIMITED TO THE WARRANTIES OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT. IN NO EVENT SHALL THE AUTHORS OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM, DAMAGES OR OTHER LIABILITY, WHETHER IN AN ACTION OF CONTRACT, TORT OR OTHERWISE, ARISING FROM, OUT OF OR IN CONNECTION WITH THE SOFTWARE OR THE USE OR OTHER DEALINGS IN THE SOFTWARE.`;

interface InfoPage {
  title: string;
  icon: IconName;
  sections: { heading: string; text: string }[];
}

export const INFO_PAGES: Record<InfoTopic, InfoPage> = {
  fridgeTimes: {
    title: "Fridge times",
    icon: "fridge-outline",
    sections: [
      {
        heading: "Where they come from",
        text: "They follow the shorter end of Health Canada’s fridge storage times, counted from the day you bought or opened the food. An earlier date on the pack always wins.",
      },
      {
        heading: "Why chicken gets one day",
        text: "Health Canada gives raw chicken 2 to 3 days. We allow one, to stay on the safe side.",
      },
      {
        heading: "Frozen food",
        text: `${THAWING_ADVICE} Cook thawed chicken, sausages or salmon by the next day at the latest.`,
      },
      {
        heading: "Past its day",
        text: `We stop picking dinners that need it. These times are general guidance. ${OVERDUE_ADVICE}`,
      },
    ],
  },
  privacy: {
    title: "Privacy",
    icon: "shield-check-outline",
    sections: [
      {
        heading: "It stays on your phone",
        text: "Your kitchen, answers, dinners and settings are stored on this phone, and in its backup if you use one. We never receive them.",
      },
      {
        heading: "No account, ads or tracking",
        text: "Lowflame has no server and no analytics. Alerts and reminders are scheduled on the phone itself.",
      },
      {
        heading: "Purchases",
        text: "Your app store handles payment under its own privacy policy. Lowflame learns only whether you have Premium, and on which plan.",
      },
      {
        heading: "Deleting your data",
        text: "Deleting the app removes what it has stored on this phone.",
      },
    ],
  },
  terms: {
    title: "Terms",
    icon: "file-document-outline",
    sections: [
      {
        heading: "Using Lowflame",
        text: `${DISCLAIMER} Read the labels on your food, and check that it is cooked through.`,
      },
      {
        heading: "Subscriptions",
        text: "Monthly and yearly plans are charged to your app store account and renew automatically until you cancel. Cancel in your store account at least 24 hours before the period ends, and you keep Premium until it does.",
      },
      {
        heading: "Free trial",
        text: "The yearly plan’s trial is for new subscribers. It becomes a paid year unless you cancel at least 24 hours before it ends.",
      },
      {
        heading: "Lifetime and refunds",
        text: "Lifetime is one payment and never renews. Your app store handles refunds under its own terms.",
      },
    ],
  },
  credits: {
    title: "Art credits",
    icon: "palette-outline",
    sections: [
      {
        heading: "Made for Lowflame",
        text: "The dinner pictures, illustrations, app icon, timer chime and most ingredient pictures are original.",
      },
      {
        heading: "Icons and type",
        text: "Material Design Icons by Pictogrammers, under the Apache License 2.0. Roboto by the Roboto Project Authors, under the SIL Open Font License 1.1.",
      },
      {
        heading: "Fluent Emoji",
        text: `The other ingredient pictures are Fluent Emoji, under the MIT License.\n\nCopyright (c) Microsoft Corporation.\n\n${MIT_LICENSE}`,
      },
    ],
  },
};
