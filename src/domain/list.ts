/** Returns `list` without `member` if it is present, otherwise with `member` appended. */
export function toggleMember<Member>(list: Member[], member: Member): Member[] {
  return list.includes(member) ? list.filter((entry) => entry !== member) : [...list, member];
}
