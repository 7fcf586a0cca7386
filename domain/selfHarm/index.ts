const SELF_HARM_PATTERN =
  /\b(suicid|self.?harm|(kill|hurt|cut)(t?ing)? myself|want to die|dont want to (be alive|live)|end (it all|my life))/;

/** Returns whether `text` contains English wording that suggests suicide or self-harm. */
export function mentionsSelfHarm(text: string): boolean {
  return SELF_HARM_PATTERN.test(text.toLowerCase().replace(/['’]/g, ""));
}
